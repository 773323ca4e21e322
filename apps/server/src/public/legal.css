h1 {
  margin-block: 2rem 1rem;
  font-size: 1.875rem;
}

h2 {
  font-size: 1.25rem;
}

section {
  margin-top: 2rem;
}

section p {
  margin-top: 0.5rem;
}

.intro,
.contact {
  padding: 1rem;
  border-radius: 1rem;
}

.intro {
  background: var(--primary-container);
  font-size: 1.0625rem;
}

.contact {
  padding-bottom: 0.25rem;
  border: 1px solid var(--border);
  background: var(--surface);
}
