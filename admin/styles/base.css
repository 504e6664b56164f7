@font-face {
  font-family: DMSans_400Regular;
  src: url('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: DMSans_500Medium;
  src: url('@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: DMSans_600SemiBold;
  src: url('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Fraunces_400Regular;
  src: url('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Fraunces_500Medium;
  src: url('@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--color-text);
  background: var(--color-background);
  font: var(--font-supporting);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.4px;
}

h2 {
  font: var(--font-section);
}

h3,
.eyebrow,
thead th {
  color: var(--color-text-muted);
  font: var(--font-label);
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

strong {
  font: var(--font-supporting-medium);
}

a {
  color: var(--color-primary);
  text-underline-offset: 3px;
}

code,
pre {
  font:
    0.75rem/1.6 ui-monospace,
    monospace;
}

time,
.money {
  white-space: nowrap;
}

svg {
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  stroke-width: var(--size-icon-stroke);
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.muted {
  color: var(--color-text-muted);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
}

.actions.end {
  justify-content: flex-end;
}

.actions.center {
  justify-content: center;
}

@keyframes pulse {
  50% {
    opacity: 0.5;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 var(--space-sm);
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
