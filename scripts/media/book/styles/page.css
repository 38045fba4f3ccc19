@page {
  size: A4;
  margin: 0;
}

.page {
  /* fitPages.ts sets both variables per page. --spacing ranges from 0 (compact) to 1. */
  --spacing: 0;
  --extra-line-count: 0;
  --item-gap: calc(1mm + var(--spacing) * 2.4mm);
  --writing-line-height: round(8.5mm + var(--spacing) * 1.5mm, 1px);
  --radius: 4mm;
  --rule: 1px solid var(--border);
  --volume-tint: color-mix(in srgb, var(--volume-main) 32%, var(--surface));
  contain: strict;
  display: flex;
  flex-direction: column;
  width: 210mm;
  height: 297mm;
  break-inside: avoid;
  font-size: 12pt;
  line-height: 1.32;
  /* Nunito's space is so narrow that OCR joins words. */
  word-spacing: 0.08em;
  text-wrap: pretty;
  text-rendering: geometricPrecision;
}

h1,
h2,
h3,
th,
strong {
  font-weight: 800;
}

h3 {
  color: var(--volume-dark);
  font-size: 1.1em;
  line-height: 1.2;
}

img {
  display: block;
  flex: none;
}

table {
  border-collapse: collapse;
}

thead {
  color: var(--volume-dark);
  font-weight: 800;
}

.label {
  color: var(--text-secondary);
  font-size: 10.5pt;
  line-height: 1.2;
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6mm;
  min-height: 30mm;
  padding: 5mm 15mm 4mm;
  border-top: 3mm solid var(--volume-main);
  background: var(--volume-light);

  h1 {
    color: var(--volume-dark);
    font-size: 23pt;
    line-height: 1.15;
  }
}

.page-left .page-header {
  border-bottom-left-radius: 12mm;
}

.page-right .page-header {
  border-bottom-right-radius: 12mm;
}

.header-picture {
  width: 16mm;
}

.video-marker {
  display: flex;
  flex: none;
  align-items: center;
  gap: 3mm;
  max-width: 62mm;
  padding: 2mm 4mm 2mm 3mm;
  border-radius: var(--radius);
  background: var(--surface);
  line-height: 1.15;

  img {
    width: 9mm;
  }
}

.page-body {
  flex: 1;
  min-height: 0;
  margin: 5mm 15mm 0;
}

.page-content {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: calc(3.5mm + var(--spacing) * 4mm);
}

.fitted .page-content {
  height: 100%;
}

.page-footer {
  display: flex;
  align-items: center;
  gap: 4mm;
  margin: 5mm 15mm 8mm;
  color: var(--text-secondary);
  font-size: 10.5pt;
}

/* OCR reads a shape behind the number as further characters. */
.page-number {
  color: var(--text);
  font-size: 16pt;
  font-weight: 800;
}

.page-right .page-footer {
  flex-direction: row-reverse;
}

.word-cards {
  display: flex;
  gap: 2.5mm;

  figure {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    gap: 1.2mm;
    padding: calc(2mm + var(--spacing) * 1mm) 2mm 1.5mm;
    border-radius: var(--radius);
  }

  img {
    width: calc(15mm + var(--spacing) * 8mm);
  }

  figcaption {
    margin-block: auto;
    line-height: 1.2;
    text-align: center;
  }

  .plural {
    font-size: 10.5pt;
  }
}

.shared-row {
  display: flex;
  gap: 5mm;

  .task {
    flex: 1;
  }

  .writing-area {
    min-height: calc(4 * var(--writing-line-height));
  }

  .bubbles {
    flex-direction: column;
    align-items: start;
  }

  .bubble:nth-child(even) {
    align-self: end;
  }
}
