.task-heading {
  display: flex;
  align-items: baseline;
  gap: 2.5mm;
  margin-bottom: calc(var(--item-gap) + 0.5mm);

  h2 {
    font-size: 12.5pt;
    line-height: 1.25;
  }
}

.task-number {
  flex: none;
  width: 7mm;
  border-radius: 2.4mm 2.4mm 2.4mm 0.6mm;
  background: var(--volume-main);
  color: var(--volume-on-main);
  font-weight: 800;
  line-height: 7mm;
  text-align: center;
}

.badge {
  flex: none;
  padding: 0.5mm 3mm 0.5mm 2.4mm;
  border-radius: 4mm;
  background: var(--volume-light);
  color: var(--volume-dark);
  font-size: 11pt;
  font-weight: 800;

  svg {
    width: 4.2mm;
    margin-right: 1.8mm;
    fill: none;
    stroke: currentColor;
    stroke-linejoin: round;
    stroke-width: 2.6;
    vertical-align: -0.7mm;
  }
}

.task-body {
  display: flex;
  align-items: center;
  gap: 6mm;
  padding-left: 9.5mm;
}

.task-content {
  flex: 1;
}

.task-picture {
  width: calc(21mm + var(--spacing) * 7mm);
  padding: 3mm;
  border-radius: 6mm;
  background: var(--volume-light);
  rotate: 3deg;
  margin-right: 1mm;
}

.items {
  display: grid;
  gap: var(--item-gap) 4mm;
}

.item {
  display: flex;
  align-items: baseline;
}

.item-label {
  flex: none;
  width: 1.3em;
  color: var(--volume-dark);
  font-weight: 800;
}

.grid-row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}

/* Short gaps share one width, which would otherwise tell "ein" from "eine". */
.gap {
  min-width: 5em;
  border-bottom-width: 1px;
  vertical-align: -0.2em;
}

.option-table {
  display: grid;
  column-gap: 5mm;

  .grid-row {
    padding-block: calc(var(--item-gap) / 2);
  }

  .grid-row + .grid-row {
    border-top: var(--rule);
  }
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5mm 5mm;
}

.option,
.sequence-item {
  display: flex;
  align-items: center;
  gap: 2.2mm;
}

.option::before,
.sequence-item::before,
.match-left::after,
.match-right::before {
  content: "";
  flex: none;
  width: 3.6mm;
  height: 3.6mm;
  border: 1px solid var(--volume-dark);
  border-radius: 1mm;
  background: var(--surface);
}

.sequence-item::before {
  width: 6mm;
  height: 5.4mm;
}

.match {
  grid-template-columns: auto minmax(12mm, 1fr) auto 1fr;
  column-gap: 0;
}

.match-left p {
  flex: 1;
  margin-right: 3mm;
}

.match-right {
  grid-column: 3;
  gap: 3mm;
}

.match-left::after,
.match-right::before {
  align-self: center;
  width: 2mm;
  height: 2mm;
  border-radius: 50%;
  background: var(--volume-dark);
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 1.2mm 1.6mm;
  margin-bottom: var(--item-gap);

  span {
    padding: 0.3mm 2.2mm;
    border-bottom: 2px solid var(--success);
    border-radius: 2mm;
    background: var(--success-light);
  }
}

.writing-line {
  height: var(--writing-line-height);
  border-bottom: 1px solid var(--icon-secondary);
}

.writing-area {
  box-sizing: content-box;
  padding-bottom: 1px;
  overflow: hidden;
}

.sentence {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 3mm;

  .writing-line {
    flex-grow: 1;
    height: calc(var(--writing-line-height) - 2mm);
  }
}

.example {
  color: var(--volume-dark);
}

.pictures {
  display: flex;
  gap: 6mm;
  line-height: 1.5;
  text-align: center;
  text-wrap: wrap;

  /* The figures shrink in proportion, so either all captions wrap or none does. */
  figure {
    flex: auto;
  }

  img {
    width: calc(14mm + var(--spacing) * 9mm);
    margin: 0 auto 1.5mm;
  }
}
