export const shadows = {
  card: '0px 2px 8px rgba(15, 23, 42, 0.04)',
  floating: '0px 6px 16px rgba(15, 23, 42, 0.16)',
};
