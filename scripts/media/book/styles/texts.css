.task-body:has(.dialogue, .reading, .pictures) {
  padding-left: 0;
}

.dialogue {
  display: grid;
  gap: calc(var(--item-gap) * 0.6);
}

.dialogue-line {
  display: flex;
  align-items: start;
  gap: 2.5mm;

  img {
    width: calc(7mm + var(--spacing) * 1mm);
  }

  p {
    align-self: center;
  }

  strong {
    color: var(--volume-dark);
  }
}

.reading {
  display: grid;
  gap: var(--item-gap);
  padding: calc(3mm + var(--spacing) * 1.5mm) 5mm;
  border-radius: var(--radius);
  background: var(--background);
  line-height: calc(1.32 + var(--spacing) * 0.22);
}

.reading-letter {
  border: 2px dashed var(--volume-tint);
  border-radius: 1mm;
  background: var(--surface);
}

.reading-poster {
  border: 1mm solid var(--success);
  background: var(--surface);
  text-align: center;

  h3 {
    font-size: 1.3em;
  }
}

.bubbles {
  display: flex;
  flex-wrap: wrap;
  gap: 3.5mm 4mm;
  padding-bottom: 2mm;
}

.bubble {
  position: relative;
  flex: auto;
  text-align: center;
  padding: calc(1.5mm + var(--spacing) * 1.2mm) 4mm;
  border-radius: var(--radius);
  background: var(--volume-light);

  &::after {
    content: "";
    position: absolute;
    bottom: -2.3mm;
    left: 4mm;
    width: 4mm;
    height: 2.5mm;
    background: inherit;
    clip-path: polygon(0 0, 100% 0, 0 100%);
  }

  &:nth-child(even) {
    background: var(--success-light);
  }

  &:nth-child(even)::after {
    right: 4mm;
    left: auto;
    scale: -1 1;
  }
}
