/** A finger that has moved fewer points than this is still tapping. */
export const DRAG_STARTS_AT = 8;

/** A released drag is judged by where its speed would carry it in this long, so that a short flick counts. */
export const COAST_SECONDS = 0.15;
