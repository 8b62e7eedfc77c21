export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  appBar: 60,
  hairline: 1,
  bubbleRadius: 4,
};

export const durationsMs = { fade: 150, entrance: 240 };
