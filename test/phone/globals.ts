import FormData from "react-native/Libraries/Network/FormData";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";
import WebSocket from "react-native/Libraries/WebSocket/WebSocket";

// The preset leaves Node's globals in place. axios inspects these when it loads.
Object.assign(globalThis, { FormData, WebSocket, XMLHttpRequest });
Object.defineProperty(globalThis, "navigator", { value: { product: "ReactNative" } });
