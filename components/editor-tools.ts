// Everything behind the edit lock, as one part that loads when an editor first needs it.
export { ActivityLogScreen as ActivityLog } from './activity/activity-log-screen';
export { EditorSheet } from './editor-sheet';
export { CellEditorScreen as CellEditor } from './editor/cell-editor-screen';
export { StoryFormScreen as StoryForm } from './editor/story-form-screen';
export { LibraryFiles } from './exchange/library-files';
export { PageManagerScreen as PageManager } from './pages/page-manager-screen';
export { RestoreBinScreen as RestoreBin } from './pages/restore-bin-screen';
export { EditPanel } from './player/edit-panel';
export { ProgressScreen as Progress } from './progress/progress-screen';
export { ScanSetupScreen as ScanSetup } from './scanning/scan-setup-screen';
export { CreditsScreen as Credits } from './settings/credits-screen';
export { LearnedWordsScreen as LearnedWords } from './settings/learned-words-screen';
export { SettingsScreen as Settings } from './settings/settings-screen';
