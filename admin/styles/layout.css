.workspace {
  display: grid;
  grid-template-columns: 16rem minmax(0, 1fr);
  height: 100vh;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxxl);
  padding: var(--space-xxxl) var(--space-lg) var(--space-lg);
  overflow-y: auto;
  background: var(--color-surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.sidebar .brand {
  padding-left: var(--space-sm);
}

.brand-name {
  font: var(--font-numeral);
}

.sidebar nav {
  display: grid;
  gap: var(--space-xs);
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
  padding: 0 var(--space-md);
  border-radius: var(--radius-control);
  color: var(--color-text-muted);
  font: var(--font-supporting-medium);
  text-decoration: none;
}

.sidebar nav a:hover {
  color: var(--color-primary);
}

.sidebar nav a[aria-current='page'] {
  color: var(--color-primary);
  background: var(--color-background);
  box-shadow: 0 0 0 1px var(--color-border);
}

.count {
  min-width: var(--space-xxl);
  margin-left: auto;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  color: var(--color-primary);
  background: var(--color-primary-soft);
  font: var(--font-caption);
  text-align: center;
}

.account {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  margin-top: auto;
  padding: var(--space-lg) 0 0 var(--space-md);
  border-top: 1px solid var(--color-border);
}

.page {
  display: flex;
  min-height: 0;
}

.list-pane {
  flex: 1;
  min-width: 0;
  padding: var(--space-xxxl);
  overflow: auto;
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
}

.heading p {
  margin-top: var(--space-xs);
}

.detail-pane {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--space-xxl);
  width: 29rem;
  padding: var(--space-xxxl) var(--space-xxxl) 0;
  overflow-y: auto;
  border-left: 1px solid var(--color-border);
  background: var(--color-background);
}

.detail-pane > .icon-button {
  position: absolute;
  top: var(--space-lg);
  right: var(--space-lg);
}

.detail-pane > :last-child:not(.detail-actions) {
  margin-bottom: var(--space-xxxl);
}

.detail-heading {
  display: grid;
  gap: var(--space-sm);
  padding-right: var(--space-xxxl);
  overflow-wrap: anywhere;
}

.detail-section {
  display: grid;
  gap: var(--space-md);
}

.detail-actions {
  position: sticky;
  bottom: 0;
  margin: auto calc(-1 * var(--space-xxxl)) 0;
  padding: var(--space-lg) var(--space-xxxl);
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

.entry {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100vh;
}

.entry main {
  place-self: center;
  width: min(27rem, 100%);
  padding: var(--space-xxxl);
}

.entry .brand {
  margin-bottom: var(--space-xxl);
}

.entry-artwork {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  background: var(--color-surface);
}

.entry-artwork img {
  width: 24%;
  aspect-ratio: 2 / 3;
  border-radius: 50% 50% var(--radius-card) var(--radius-card) / 33.3% 33.3% var(--radius-card)
    var(--radius-card);
  object-fit: cover;
}

.entry-artwork img:nth-child(2) {
  width: 32%;
}

/* Without room for both panes, the detail pane covers the list. */
@media (max-width: 75rem) {
  .detail-pane {
    position: fixed;
    z-index: 1;
    inset: 0 0 0 auto;
    max-width: 100%;
  }
}

@media (max-width: 48rem) {
  .workspace,
  .entry {
    grid-template-columns: minmax(0, 1fr);
    height: auto;
  }

  .entry-artwork {
    display: none;
  }
}
