/** Plain text that the app draws as a screen and the server as a page. */
export interface Article {
  title: string;
  lead: string;
  sections: { heading: string; paragraphs: string[] }[];
}
