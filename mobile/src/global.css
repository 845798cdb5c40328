@tailwind base;
@tailwind components;
@tailwind utilities;

/* Text that may shrink breaks a long word to fit, as it does on a phone. A browser would let the word overrun. */
@layer base {
  .shrink {
    min-width: 0;
  }
}
