// On a phone the database is large enough to hold the log beside the stories.
export { asyncStore as logStore } from './async-store';
