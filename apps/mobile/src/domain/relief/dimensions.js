/** Size of every diagram in diagram units. The origin is top left and y increases downwards. */
export const DIAGRAM_WIDTH = 358;
export const DIAGRAM_HEIGHT = 220;

/** Length of a line that has no limit: long enough to leave the diagram. */
export const RAY_LENGTH = 2 * DIAGRAM_WIDTH;

export const CLUB_LENGTH = 40;
export const BALL_RADIUS = 5.5;
export const CLOSE_UP_BALL_RADIUS = 10;
export const TEE_MARKER_RADIUS = 6;

/** Size of the box reserved for a label: two lines of text when the diagram is 328 pt wide. */
export const LABEL_WIDTH = 120;
export const LABEL_HEIGHT = 36;
