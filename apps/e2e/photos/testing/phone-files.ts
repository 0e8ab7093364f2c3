/** Stands in for expo-file-system, which has no web build, where the phone's encoder reads what it saved. */
export class File {
  constructor(readonly uri: string) {}

  async bytes() {
    return new Uint8Array(await (await fetch(this.uri)).arrayBuffer());
  }
}
