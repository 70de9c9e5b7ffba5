import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Id } from '@/utils/ids';

/** Every screen but the Library works on the project that is open in the editor store. */
export type Routes = {
  Library: undefined;
  Scene: undefined;
  Modeler: { nodeId: Id };
  Material: { nodeId: Id };
  Paint: { nodeId: Id };
  Environment: undefined;
  Render: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
