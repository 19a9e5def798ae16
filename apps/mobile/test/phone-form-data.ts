// A phone's FormData, unlike Node's, takes `{ uri }` parts. Axios has to find it when it loads.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default
