/** The room around a panel's plot area, for axis labels and for marks on its edges. */
export const PLOT_MARGIN = { top: 10, right: 8, bottom: 10, left: 38 };
export const AXIS_FONT_SIZE = 12;
