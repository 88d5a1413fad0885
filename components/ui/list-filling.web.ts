import { InteractionManager } from 'react-native';

/**
 * Lists add rows when the browser says that it is idle, which after a scroll it may never say: they then
 * end early. With a deadline, react-native-web uses a timer instead.
 */
export const keepListsFilling = () => InteractionManager.setDeadline(16);
