table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: var(--space-md);
  border-bottom: 1px solid var(--color-border);
  text-align: left;
}

tbody tr {
  position: relative;
}

tbody tr:hover {
  background: var(--color-surface);
}

tbody tr:has([aria-current='true']) {
  background: var(--color-primary-tint);
}

/* A max-width of 0 lets the cell take its percentage and truncate long text. */
tbody th {
  width: 42%;
  max-width: 0;
  font: var(--font-body-medium);
}

tbody th a {
  display: block;
  color: inherit;
  outline: none;
  text-decoration: none;
}

tbody th a::after {
  content: '';
  position: absolute;
  inset: 0;
}

tbody th a:focus-visible {
  outline: none;
}

tbody th a:focus-visible::after {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

.numeric {
  text-align: right;
}

.cell-title,
.cell-subtitle {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cell-subtitle {
  color: var(--color-text-muted);
  font: var(--font-supporting);
}

.money {
  font: var(--font-numeral);
  font-size: 1rem;
}

.figure {
  color: var(--color-primary);
  font: var(--font-figure);
}

dl div {
  display: grid;
  grid-template-columns: 8.5rem minmax(0, 1fr);
  align-items: baseline;
  gap: var(--space-md);
  padding: var(--space-sm) 0;
  border-bottom: 1px solid var(--color-border);
}

dt {
  color: var(--color-text-muted);
}

blockquote,
pre {
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

blockquote {
  font: var(--font-body);
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-control);
  object-fit: cover;
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
  border-bottom: 1px solid var(--color-border);
}

.item input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--color-primary);
}

.item .money {
  margin-left: auto;
}

.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  position: relative;
  display: flex;
  justify-content: space-between;
  margin-left: var(--space-xs);
  padding: 0 0 var(--space-lg) var(--space-xl);
  border-left: 1px solid var(--color-primary-soft);
}

.timeline li:last-child {
  border-color: transparent;
}

.timeline li::before {
  content: '';
  position: absolute;
  top: 0;
  left: -5px;
  width: 9px;
  height: 9px;
  border-block: 5px solid var(--color-background);
  background: radial-gradient(closest-side, var(--color-primary) 90%, var(--color-background));
  box-sizing: content-box;
}

.skeleton {
  display: grid;
  animation: pulse 1.5s ease-in-out infinite;
}

.skeleton div {
  display: flex;
  justify-content: space-between;
  padding: var(--space-xxl) var(--space-md);
  border-bottom: 1px solid var(--color-border);
}

.skeleton div::before,
.skeleton div::after {
  content: '';
  width: 40%;
  height: var(--space-lg);
  border-radius: var(--radius-badge);
  background: var(--color-skeleton);
}

.skeleton div::after {
  width: 12%;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 24rem;
  margin: var(--space-huge) auto;
  text-align: center;
}

.empty-state p {
  color: var(--color-text-muted);
  font: var(--font-body);
}

.arch {
  display: grid;
  place-items: center;
  width: 72px;
  height: 88px;
  border-radius: 36px 36px var(--radius-control) var(--radius-control);
  color: var(--color-primary);
  background: var(--color-primary-tint);
}

.arch svg {
  width: 28px;
  height: 28px;
}
