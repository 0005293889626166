import { Screen } from '@/components/ui/Screen';

export const LibraryScreen = () => <Screen title="PLACEHOLDER Library">{null}</Screen>;
