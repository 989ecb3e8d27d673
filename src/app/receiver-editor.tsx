export { ReceiverEditorScreen as default } from '@/features/receivers/editor/receiver-editor-screen';
