/** The part of libheif-js that we call. Its own types cover neither this bundle nor its decoder class. */
declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  export interface HeifImage {
    handle: { $$: { ptr: number } };
    is_primary(): boolean;
    get_width(): number;
    get_height(): number;
    display(target: ImageData, done: (filled: ImageData | null) => void): void;
  }

  /** A C function that returns an error takes the address to write it to first. */
  export interface Libheif {
    HeifDecoder: new () => { decode(file: Uint8Array): HeifImage[] };
    HEAPU8: Uint8Array<ArrayBuffer>;
    HEAPU32: Uint32Array<ArrayBuffer>;
    _malloc(bytes: number): number;
    _heif_image_handle_get_raw_color_profile_size(handle: number): number;
    _heif_image_handle_get_raw_color_profile(error: number, handle: number, profile: number): void;
    _heif_image_handle_get_nclx_color_profile(error: number, handle: number, profile: number): void;
  }

  export default function startLibheif(): Libheif;
}
