import { SymbolCatalog } from './symbol-catalog.ts';

/** Evaluates 9 MB of symbol data, so call it on first use and keep the result. */
export async function loadSymbolCatalog(): Promise<SymbolCatalog> {
  // Node needs an import attribute for JSON, and Metro accepts one only on a static import.
  const { SYMBOL_DATA } = await import('./symbol-data.ts');
  return new SymbolCatalog(SYMBOL_DATA);
}
