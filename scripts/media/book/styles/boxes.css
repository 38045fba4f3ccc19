.box {
  --box-color: var(--volume-light);
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 1.5mm;
  padding: 2.5mm 3mm 3mm;
  border-radius: var(--radius);
  background: var(--box-color);

  table {
    border-radius: 2.5mm;
    background: var(--surface);
  }

  td {
    padding: calc(0.2mm + var(--item-gap) / 2) 1.5mm;
  }

  td:first-child {
    padding-left: 2.5mm;
  }

  td:last-child {
    padding-right: 2.5mm;
  }

  tr {
    border-bottom: 2px solid var(--box-color);
  }
}

.box-phrases,
.box-tip {
  --box-color: var(--success-light);
}

.box-heading {
  display: flex;
  align-items: center;
  gap: 2.5mm;

  img {
    width: calc(13mm + var(--spacing) * 3mm);
  }
}

.box-lines {
  display: grid;
  align-content: space-evenly;
  gap: calc(var(--item-gap) * 0.7);
  padding-inline: 2.5mm;
}

.box-heading + .box-lines {
  padding-block: 1.5mm;
  border-radius: 2.5mm;
  background: var(--surface);
}

.shared-row .box {
  flex: none;
  align-self: center;
  min-width: 58mm;
  max-width: 80mm;
}

.full-row .box {
  min-height: 24mm;
  padding-left: 25mm;

  img {
    position: absolute;
    top: calc(50% - 9.5mm);
    left: 3mm;
    width: 19mm;
  }

  hgroup {
    display: flex;
    flex: 1;
    flex-direction: row-reverse;
    align-items: baseline;
    justify-content: space-between;
    gap: 3mm;
  }

  .label {
    flex: none;
  }
}

.self-checks {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: calc(3mm + var(--spacing) * 1.5mm);
}

.self-check {
  display: flex;
  flex-direction: column;
  gap: calc(var(--item-gap) + 1mm);
  overflow: hidden;
  border: 2px solid var(--volume-light);
  border-radius: var(--radius);

  > * {
    padding-inline: 3.5mm;
  }

  h3 {
    padding-block: calc(var(--item-gap) + 0.8mm);
    background: var(--volume-light);
    font-size: 1em;
  }

  &:nth-of-type(odd):last-of-type {
    grid-column: 1 / -1;
  }
}

.self-check-picture {
  flex: 1 1 0;
  align-self: center;
  min-height: 0;
  max-height: 26mm;
  width: 34mm;
  height: 0;
  object-fit: contain;
}

.question {
  display: grid;
  flex: 1;
  gap: calc(var(--item-gap) * 0.6);

  .tiles {
    margin-bottom: 0;
  }
}

.self-rating {
  margin-top: auto;
  padding-block: 1.4mm;
  background: var(--background);
}

.quiz-note {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 4mm;
  padding: 1.5mm 4mm;
  border-radius: var(--radius);
  background: var(--success-light);

  img {
    width: calc(11mm + var(--spacing) * 9mm);
  }
}
