export const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  border: '#DDD8CC',
  /** The edge of an input, which needs a contrast of 3:1. */
  outline: '#858C8C',
  textPrimary: '#172126',
  textSecondary: '#55656D',
  primary: '#8A5A00',
  onPrimary: '#FFFFFF',
  success: '#14734A',
  error: '#B3261E',
  backdrop: '#0B111499',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0B1114',
  surface: '#151E23',
  border: '#26343B',
  outline: '#5B6E77',
  textPrimary: '#E8EFF1',
  textSecondary: '#9DB0B8',
  primary: '#F2B84B',
  onPrimary: '#1B1300',
  success: '#5AD19A',
  error: '#FF8A80',
  backdrop: '#000000B3',
};
