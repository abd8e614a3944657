import type { KeepAwake } from '@social-story/mobile/platform/keep-awake.ts';

export class FakeKeepAwake implements KeepAwake {
  readonly #activations = new Set<symbol>();

  get isActive(): boolean {
    return this.#activations.size > 0;
  }

  activate(): () => void {
    const activation = Symbol();
    this.#activations.add(activation);
    return () => void this.#activations.delete(activation);
  }
}
