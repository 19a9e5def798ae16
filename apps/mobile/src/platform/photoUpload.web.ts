/** A browser sends a `File`. It keeps its address, for the preview. */
export const photoUpload = async (uri: string, name: string, type: string) =>
  Object.assign(new File([await (await fetch(uri)).blob()], name, { type }), { uri })
