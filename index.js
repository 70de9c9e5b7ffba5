import { AppRegistry } from 'react-native';
// Installs navigator.gpu, which everything that draws relies on.
import 'react-native-webgpu';
import { phoneFiles } from '@/services/files/phoneFiles';
import { installServices } from '@/services/hostServices';
import { phoneImages } from '@/services/images/phoneImages';
import { phoneMediaSaver, phoneSharer } from '@/services/media/phoneMedia';
import { phonePicker } from '@/services/picker/phonePicker';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { createGpuRenderer } from '@/services/renderer/gpuRenderer';
import { App } from './App';
import { name as appName } from './app.json';

installServices({
  projects: createFileProjectStore(phoneFiles, phoneImages),
  renderer: createGpuRenderer(phoneImages),
  images: phoneImages,
  picker: phonePicker,
  mediaSaver: phoneMediaSaver,
  sharer: phoneSharer,
});

AppRegistry.registerComponent(appName, () => App);
