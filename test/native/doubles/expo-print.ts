import { File, Paths } from "expo-file-system";

/** Saves the HTML in place of a PDF, and counts each drawing in it as a page. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, "printed.pdf");
  file.create({ overwrite: true });
  file.write(html);
  return { uri: file.uri, numberOfPages: html.match(/<svg /g).length };
});
