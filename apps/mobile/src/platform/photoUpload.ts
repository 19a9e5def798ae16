/** A phone's network layer reads the file from its address. */
export const photoUpload = async (uri: string, name: string, type: string) => ({ uri, name, type })
