// pdf.js detects Node by this tag, and then logs a warning and runs code that Hermes never runs.
Object.defineProperty(process, Symbol.toStringTag, { value: undefined });
