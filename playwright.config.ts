import { defineConfig } from '@playwright/test';

// Each port has a build and results of its own.
const port = Number(process.env.E2E_PORT ?? 4190);
const folder = `${__dirname}/.out/e2e-${port}`;
const vite = `--config web/vite.config.mts --logLevel error --outDir "${folder}/web"`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${folder}/results`,
  workers: 1,
  reporter: 'list',
  // Shaders run on the processor where there is no GPU.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM,
      // With other flags WebGPU draws without error, but screenshots are blank.
      args: [
        '--enable-unsafe-webgpu',
        '--enable-features=Vulkan',
        '--use-vulkan=swiftshader',
        '--use-angle=swiftshader',
        '--disable-background-networking',
      ],
    },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
  webServer: {
    // Vite allows a project one preview server by default, and bin/preview may be open.
    command: `vite build ${vite} --minify false && vite preview ${vite} --port ${port} --strictPort --bypass-lock`,
    url: baseURL,
    timeout: 180_000,
  },
});
