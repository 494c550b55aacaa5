// The module's one GATT service. A phone reads the challenge, writes a command
// (with response), then reads the reply.

export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = '6b730001-8f3a-4c57-9d21-5e0c7a94b1d6';
export const CHALLENGE_UUID = '6b730002-8f3a-4c57-9d21-5e0c7a94b1d6';
export const COMMAND_UUID = '6b730003-8f3a-4c57-9d21-5e0c7a94b1d6';
export const REPLY_UUID = '6b730004-8f3a-4c57-9d21-5e0c7a94b1d6';
