export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 20, sheet: 26, pill: 999 };

export const sizes = {
  touchTarget: 48,
  buttonHeight: 54,
  buttonEdge: 4,
  tabletMinWidth: 600,
  panelMaxWidth: 480,
};

export const shadows = {
  card: { boxShadow: '0px 2px 10px rgba(31, 35, 64, 0.09)' },
  floating: { boxShadow: '0px 4px 16px rgba(31, 35, 64, 0.16)' },
};

export const durationsMs = { fast: 150, standard: 250, slow: 300 };
