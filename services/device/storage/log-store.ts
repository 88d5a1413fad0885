// On a phone the database is large enough to hold the log beside the stories.
export { recordStore as logStore } from './record-store';
