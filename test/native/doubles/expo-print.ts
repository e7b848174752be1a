import { File, Paths } from "expo-file-system";

/** Each drawing starts a page, is scaled to the paper's width, and overflows onto further pages. */
function countPages(html, paper) {
  return [...html.matchAll(/<svg [^>]*viewBox="0 0 ([\d.]+) ([\d.]+)"/g)]
    .map(([, width, height]) => Math.ceil((paper.width * height) / width / paper.height))
    .reduce((total, pageCount) => total + pageCount, 0);
}

/** 1 stands for the blank last page that iOS may add, and -1 for an ignored page break. */
export const printer = { extraPageCount: 0 };

/** Saves the HTML in place of a PDF. The default paper is US Letter, as in the module. */
export const printToFileAsync = jest.fn(async ({ html, width = 612, height = 792 }) => {
  const file = new File(Paths.cache, "printed.pdf");
  file.create({ overwrite: true });
  file.write(html);
  return {
    uri: file.uri,
    numberOfPages: countPages(html, { width, height }) + printer.extraPageCount,
  };
});
