.section-title {
  margin-bottom: 4mm;
  color: var(--volume-dark);
  font-size: 18pt;
}

.contents-section {
  display: flex;
  align-items: center;
  gap: 5mm;

  > div {
    flex: 1;
  }

  h3 {
    margin-bottom: 1mm;
    padding-bottom: 0.5mm;
    border-bottom: 2px solid var(--volume-tint);
  }
}

.contents-entries {
  columns: 2;

  p {
    display: flex;
    gap: 2.5mm;
    break-inside: avoid;
  }

  strong {
    flex: none;
    width: 5.5mm;
    text-align: right;
  }
}

.introductions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4mm;
}

.introduction {
  display: flex;
  align-items: center;
  gap: 4mm;
  padding: calc(3mm + var(--spacing) * 3mm) 4mm;
  border-radius: var(--radius);
  background: var(--background);

  img {
    width: calc(18mm + var(--spacing) * 7mm);
  }

  &:nth-child(odd):last-child {
    grid-column: 1 / -1;
  }
}

.word-list {
  td {
    padding: calc(0.2mm + var(--spacing) * 1.4mm) 2mm;
  }

  td:last-child {
    text-align: right;
  }

  th {
    width: 9mm;
    background: var(--volume-light);
    color: var(--volume-dark);
  }

  tbody tr {
    border-top: var(--rule);
  }

  tr:has(th:not(:empty)) {
    border-top: 2px solid var(--volume-tint);
  }
}

.answer-key {
  .page-content {
    justify-content: start;
  }

  h3 {
    margin-bottom: 1mm;
  }
}

.answer-row {
  display: grid;
  grid-template-columns: 20mm 1fr;
  padding-block: calc(var(--item-gap) * 0.7);
  border-top: var(--rule);
  line-height: calc(1.3 + var(--spacing) * 0.2);

  span {
    margin-right: 1.5mm;
  }

  span strong {
    padding-inline: 1.5mm;
    border-radius: 1.5mm;
    background: var(--volume-light);
    color: var(--volume-dark);
    white-space: nowrap;
  }
}

.certificate {
  padding: 8mm 30mm 10mm;
  border: 1.5mm solid var(--success);
  border-radius: 8mm;
  text-align: center;

  img {
    width: 58mm;
    margin: 0 auto 4mm;
  }

  > div {
    display: grid;
    gap: 1.5mm;
    margin-top: 6mm;
  }
}

.imprint {
  display: grid;
  gap: 1.5mm;
}

.pictures.app-steps figure {
  flex: 1;
}
