import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { browserFiles } from '@/services/files/browserFiles.web';
import { installServices } from '@/services/hostServices';
import { browserImages } from '@/services/images/browserImages.web';
import { browserMediaSaver, browserSharer } from '@/services/media/browserMedia.web';
import { browserPicker } from '@/services/picker/browserPicker.web';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { createGpuRenderer } from '@/services/renderer/gpuRenderer';
import { App } from '../App';

installServices({
  projects: createFileProjectStore(browserFiles, browserImages),
  renderer: createGpuRenderer(browserImages),
  images: browserImages,
  picker: browserPicker,
  mediaSaver: browserMediaSaver,
  sharer: browserSharer,
});

createRoot(document.getElementById('root')!).render(createElement(App));
