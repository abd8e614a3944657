/** `not-ready`: the OS has a model, but it is switched off, still downloading or not offered on this hardware. */
export type LanguageModelAvailability = 'available' | 'unsupported' | 'not-ready';

export interface LanguageModelRequest {
  system: string;
  user: string;
  /** Without `$ref`, and with a unique `title` on each object. Prompts, schema and output share 4,096 tokens. */
  jsonSchema: object;
}

/** The operating system's on-device model. */
export interface LanguageModel {
  getAvailability(): LanguageModelAvailability;
  /** Resolves with parsed, unvalidated JSON. Rejects on a refusal, an overflow or invalid JSON. Not cancellable. */
  generateJson(request: LanguageModelRequest): Promise<unknown>;
}
