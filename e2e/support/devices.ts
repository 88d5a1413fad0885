import type { Driver } from './driver';
import { expect } from './test';

declare global {
  interface Window {
    deviceTracks: MediaStreamTrack[];
    takes: Blob[][];
    /** Each playing of a recording, with how far into it that began. */
    playings: { audio: HTMLMediaElement; address: string; from: number }[];
  }
}

/** Longer than the shortest take that the recorder keeps. */
const TAKE_MS = 400;

function installWatchers() {
  Object.assign(window, { deviceTracks: [], takes: [], playings: [] });
  const { mediaDevices } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    window.deviceTracks.push(...stream.getTracks());
    return stream;
  };
  const { start } = MediaRecorder.prototype;
  MediaRecorder.prototype.start = function (timeslice) {
    const parts: Blob[] = [];
    window.takes.push(parts);
    this.addEventListener('dataavailable', ({ data }) => parts.push(data));
    start.call(this, timeslice);
  };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.playings.push({ audio: this, address: this.src, from: this.currentTime });
    return play.call(this);
  };
}

/** Before a launch: watches the camera, the microphone, and what is recorded and played. */
export const watchDevices = ({ page }: Driver) =>
  page.addInitScript(`window.__name = (target) => target; (${installWatchers})()`);

export const isDeviceOn = ({ page }: Driver) =>
  page.evaluate(() => window.deviceTracks.some(({ readyState }) => readyState === 'live'));

/** Sound is recorded in real time, which no clock can hurry. */
export async function speakATake({ page }: Driver) {
  await page.getByRole('timer').waitFor();
  await page.waitForTimeout(TAKE_MS);
}

/** The content of every take since the launch, kept or not. */
export const takes = ({ page }: Driver) =>
  page.evaluate(() => Promise.all(window.takes.map((parts) => new Blob(parts).text())));

/** Taps, and gives the content of the recording that this plays. */
export async function hear(app: Driver, testID: string): Promise<string> {
  const count = () => app.page.evaluate(() => window.playings.length);
  const earlier = await count();
  await app.tap(testID);
  await expect.poll(count).toBe(earlier + 1);
  await expect(app.get('speaking')).toHaveCount(0);
  return app.page.evaluate(async () => (await fetch(window.playings.at(-1)?.address ?? '')).text());
}
