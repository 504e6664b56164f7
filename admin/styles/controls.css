.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-touch-target);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: transparent;
  font: var(--font-supporting-medium);
  cursor: pointer;
  transition: background var(--duration-fast);
}

.button {
  padding: 0 var(--space-xl);
  color: var(--color-primary);
}

.button.secondary {
  border-color: var(--color-primary-border);
}

.button.ghost {
  padding: 0 var(--space-md);
}

.button:enabled:hover,
.icon-button:hover {
  background: var(--color-primary-tint);
}

.button.primary {
  color: var(--color-on-primary);
  background: var(--color-primary);
}

.button.primary:enabled:hover {
  background: var(--color-primary-pressed);
}

.button.destructive {
  color: var(--color-on-primary);
  background: var(--color-error);
}

.button.destructive:enabled:hover {
  background: var(--color-error-pressed);
}

.button:disabled {
  opacity: 0.4;
  cursor: default;
}

.button[aria-busy='true']::before {
  content: '';
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

.icon-button {
  width: var(--size-touch-target);
  color: var(--color-text-muted);
}

.icon-button[aria-busy='true'] svg {
  animation: spin 1s linear infinite;
}

.field {
  display: grid;
  gap: var(--space-sm);
}

.field label {
  font: var(--font-supporting-medium);
}

.field :is(input, textarea) {
  width: 100%;
  min-height: var(--size-touch-target);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  color: inherit;
  font: var(--font-body);
  outline-offset: -1px;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.banner a {
  flex: none;
  color: inherit;
}

.field-error {
  color: var(--color-error);
}

.search {
  display: grid;
  grid-template-columns: minmax(0, 32rem) max-content;
  align-items: end;
  gap: var(--space-md);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: var(--space-xs);
  border-radius: var(--size-touch-target);
  background: var(--color-surface);
}

.filters a {
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  font: var(--font-supporting-medium);
  text-decoration: none;
}

.filters a:hover {
  color: var(--color-primary);
}

.filters a[aria-current='true'] {
  color: var(--color-primary);
  background: var(--color-background);
  box-shadow: 0 0 0 1px var(--color-border);
}

.badge {
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-badge);
  font: var(--font-caption);
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
}

:is(.badge, .banner).neutral {
  color: var(--color-text-muted);
  background: var(--color-surface);
}

.badge.primary {
  color: var(--color-primary);
  background: var(--color-primary-tint);
}

.badge.success {
  color: var(--color-success);
  background: var(--color-success-tint);
}

:is(.badge, .banner).warning {
  color: var(--color-warning);
  background: var(--color-warning-tint);
}

:is(.badge, .banner).error {
  color: var(--color-error);
  background: var(--color-error-tint);
}

dialog {
  width: 32rem;
  margin: auto;
  padding: var(--space-xxxl);
  border: none;
  border-radius: var(--radius-sheet);
  color: var(--color-text);
  animation: appear var(--duration-fast);
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog form > p {
  font: var(--font-body);
}

dialog.wide {
  width: 56rem;
}

dialog iframe {
  height: 65vh;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.toast-host {
  position: fixed;
  z-index: 2;
  bottom: var(--space-xxl);
  left: 50%;
  translate: -50%;
}

.toast {
  padding: var(--space-md) var(--space-xl);
  border-radius: var(--radius-control);
  color: var(--color-on-primary);
  background: var(--color-text);
  animation: appear var(--duration-normal);
}
