const { TestEnvironment } = require('jest-environment-node');

// Node crashes if Dawn's instance is collected, so it lives as long as the process.
let gpu;

/** Gives a test file the WebGPU globals, backed by Dawn. */
module.exports = class DawnEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const dawn = await import('webgpu');
    gpu ??= dawn.create([]);
    Object.assign(this.global, dawn.globals);
    Object.defineProperty(this.global, 'navigator', { value: { gpu } });
  }
};
