/** Metro's chunk for the modules that several others need. It must run before any of them is imported. */
const COMMON_CHUNK_NAME = "__common";

/** `web/rewrite-page.ts` lists the chunks in the page. The development server has none. */
const CHUNK_URLS = new Map(
  Array.from(document.querySelectorAll<HTMLMetaElement>("meta[data-chunk]"), (meta) => [
    meta.dataset.chunk,
    meta.content,
  ]),
);

const loadsByUrl = new Map<string, Promise<void>>();

async function loadScript(url: string | undefined): Promise<void> {
  if (url === undefined) return;
  const load =
    loadsByUrl.get(url) ??
    new Promise<void>((resolve, reject) => {
      const script = document.createElement("script");
      script.src = url;
      script.addEventListener("load", () => resolve());
      script.addEventListener("error", () => {
        loadsByUrl.delete(url);
        reject(new Error(`Loading the script at ${url} failed`));
      });
      document.head.append(script);
    });
  loadsByUrl.set(url, load);
  return load;
}

/** Loads the chunk of the module file `name`, without its extension, and the common chunk. */
export async function loadChunk(name: string): Promise<void> {
  await Promise.all([COMMON_CHUNK_NAME, name].map((key) => loadScript(CHUNK_URLS.get(key))));
}

export async function loadAllChunks(): Promise<void> {
  await Promise.all(Array.from(CHUNK_URLS.values(), loadScript));
}
