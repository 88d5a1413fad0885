import type { CameraType } from 'expo-camera';

export interface ViewfinderProps {
  facing: CameraType;
  /** There is a picture to take. `shoot` resolves to the address of a temporary file. */
  onReady(shoot: () => Promise<string>): void;
  onBroken(): void;
}
