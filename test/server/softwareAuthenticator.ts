import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_DATA_FLAG = 0x40;
const AAGUID_BYTE_COUNT = 16;

/** Encodes an ES256 key as a COSE_Key: key type, algorithm, curve, x and y. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  const entries = [
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, "base64url")],
    [-3, Buffer.from(y, "base64url")],
  ];
  return isoCBOR.encode(new Map(entries));
}

function createAuthenticatorData({ rpId, userVerified = true, counter = 0, attestedData = [] }) {
  let flags = USER_PRESENT_FLAG;
  if (userVerified) flags |= USER_VERIFIED_FLAG;
  if (attestedData.length > 0) flags |= ATTESTED_DATA_FLAG;
  const counterBytes = Buffer.alloc(4);
  counterBytes.writeUInt32BE(counter);
  const rpIdHash = hash("sha256", rpId, "buffer");
  return Buffer.concat([rpIdHash, Buffer.of(flags), counterBytes, ...attestedData]);
}

function encodeCredential(credentialId, responseBuffers) {
  const id = credentialId.toString("base64url");
  const response = {};
  for (const [name, bytes] of Object.entries(responseBuffers)) {
    response[name] = Buffer.from(bytes).toString("base64url");
  }
  return { id, rawId: id, type: "public-key", clientExtensionResults: {}, response };
}

/** Returns a WebAuthn authenticator that holds one passkey and answers as a client at `origin`. */
export function createSoftwareAuthenticator(origin = "http://localhost:3000") {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);

  function createClientData(type, options) {
    const clientData = { type, challenge: options.challenge, origin: options.origin ?? origin };
    return Buffer.from(JSON.stringify(clientData));
  }

  return {
    credentialId: credentialId.toString("base64url"),
    createCredential(options) {
      const attestedData = [
        Buffer.alloc(AAGUID_BYTE_COUNT),
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ];
      const authData = createAuthenticatorData({ rpId: options.rp.id, attestedData });
      const attestation = { fmt: "none", attStmt: new Map(), authData };
      return encodeCredential(credentialId, {
        clientDataJSON: createClientData("webauthn.create", options),
        attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
      });
    },
    /** `options` are the server's, with optional `origin`, `userVerified` and `counter`. */
    signChallenge(options) {
      const clientDataJSON = createClientData("webauthn.get", options);
      const authenticatorData = createAuthenticatorData(options);
      const clientDataHash = hash("sha256", clientDataJSON, "buffer");
      const signedBytes = Buffer.concat([authenticatorData, clientDataHash]);
      const signature = sign("sha256", signedBytes, privateKey);
      return encodeCredential(credentialId, { clientDataJSON, authenticatorData, signature });
    },
  };
}
