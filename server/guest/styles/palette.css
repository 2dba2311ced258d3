:root {
  --brand: #014f8f;
  --on-brand: #fafafa;
  --brand-tint: #e3f2fd;
  --button: #01589f;
  --on-button: #ffffff;
  --page: #fafafa;
  --surface: #ffffff;
  --subtle: #f5f5f5;
  --text: #212121;
  --text-secondary: #424242;
  --text-muted: #616161;
  --divider: #e0e0e0;
  --input-border: #8a8a8a;
  --neutral-tint: #eeeeee;
  --success: #2e7d32;
  --on-success: #ffffff;
  --success-tint: #e8f5e9;
  --warning: #b45300;
  --warning-tint: #fff3e0;
  --danger: #c62828;
  --danger-tint: #ffebee;
  --shadow: 0 2px 4px rgb(0 0 0 / 10%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #26d3c2;
    --on-brand: #121212;
    --brand-tint: #003731;
    --button: #00bfa5;
    --on-button: #00251f;
    --page: #121212;
    --surface: #1e1e1e;
    --subtle: #2a2a2a;
    --text: #ffffff;
    --text-secondary: #e0e0e0;
    --text-muted: #bdbdbd;
    --divider: #424242;
    --input-border: #757575;
    --neutral-tint: #2e2e2e;
    --success: #81c784;
    --on-success: #121212;
    --success-tint: #1b3520;
    --warning: #ffd54f;
    --warning-tint: #3a2e00;
    --danger: #ef9a9a;
    --danger-tint: #3b0b0e;
  }
}

/* Tones: an ink that is readable on its tint. */
.brand {
  --ink: var(--brand);
  --tint: var(--brand-tint);
}
.neutral {
  --ink: var(--text-secondary);
  --tint: var(--neutral-tint);
}
.success {
  --ink: var(--success);
  --tint: var(--success-tint);
}
.warning {
  --ink: var(--warning);
  --tint: var(--warning-tint);
}
.danger {
  --ink: var(--danger);
  --tint: var(--danger-tint);
}
