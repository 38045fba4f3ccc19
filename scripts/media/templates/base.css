* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  color: var(--text);
  font-family: Nunito, sans-serif;
  font-weight: 600;
  /* A ligature splits its word when the text is extracted from a PDF. */
  font-variant-ligatures: none;
}

.article {
  font-weight: 800;
}

.highlight {
  border-radius: 0.2em;
  background: color-mix(in srgb, var(--success) 60%, var(--surface));
  color: var(--text);
  font-weight: 800;
}

.gap {
  display: inline-block;
  max-width: 100%;
  border-bottom: 0.08em solid var(--icon-secondary);
}
