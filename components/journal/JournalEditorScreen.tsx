import { Screen } from '@/components/ui/Screen';

export const JournalEditorScreen = () => <Screen title="PLACEHOLDER JournalEditor">{null}</Screen>;
