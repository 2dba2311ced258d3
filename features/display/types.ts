export interface PageFrameProps {
  url: string;
  /** Names the page for screen readers. */
  title: string;
}
