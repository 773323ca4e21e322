.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: 0 0.5rem 1.5rem rgb(20 35 27 / 8%);
  text-align: center;
}

.scene {
  display: block;
  width: 100%;
  height: auto;
  min-height: 9.5rem;
  object-fit: cover;
}

.card-body {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding: 1.5rem;
  text-wrap: balance;
}

.seal {
  width: 6rem;
  height: 7rem;
  margin-top: -4.5rem;
}

.overline {
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

h1 {
  font-size: clamp(1.875rem, 8.5vw, 3rem);
}

h2 {
  font-size: clamp(1.375rem, 5vw, 1.875rem);
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  width: 100%;
  margin-block: 0.75rem;
}

dl div {
  display: grid;
  align-content: space-between;
  flex: 1 1 7rem;
  padding: 0.75rem;
  border-radius: 0.875rem;
  background: var(--background);
}

dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}

dd {
  font-size: 1.375rem;
  font-weight: 800;
}

dl .score {
  background: var(--primary-container);
  color: var(--primary);
}

dl .date {
  flex-basis: 14rem;
}

.disclaimer {
  font-size: 0.875rem;
}

@page {
  size: portrait;
  margin: 14mm;
}

@media print {
  :root {
    font-size: 13.5pt;
  }

  body {
    max-width: 180mm;
    padding: 0;
  }

  .brand {
    justify-content: center;
    margin-block: 1rem 1.5rem;
  }

  .card {
    border: 2pt solid var(--primary);
    box-shadow: none;
    break-inside: avoid;
  }

  dl {
    margin-top: 1.5rem;
  }

  footer {
    margin-top: 1.5rem;
  }
}
