import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type ClaimRequest = Schemas['ClaimRequest'];
export type ClaimResponse = Schemas['ClaimResponse'];
export type CodeClaimedEvent = Schemas['CodeClaimedEvent'];
export type CodeStatus = Schemas['CodeStatus'];
export type CreateCodeRequest = Schemas['CreateCodeRequest'];
export type CreateCodeResponse = Schemas['CreateCodeResponse'];
export type CreateInvitationRequest = Schemas['CreateInvitationRequest'];
export type CreateInvitationResponse = Schemas['CreateInvitationResponse'];
export type DeleteRequest = Schemas['DeleteRequest'];
export type DeviceReport = Schemas['DeviceReport'];
export type WipeRequest = Partial<Schemas['WipeRequest']>;
export type Envelope = Schemas['Envelope'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type InvitationClaimRequest = Schemas['InvitationClaimRequest'];
export type MediaStatus = Schemas['MediaStatus'];
export type NonceResponse = Schemas['NonceResponse'];
export type PairingList = Schemas['PairingList'];
export type Peer = Schemas['Peer'];
export type PullAck = Schemas['PullAck'];
export type PullRequest = Schemas['PullRequest'];
export type RefusalCode = Schemas['RefusalCode'];
export type RefusedAck = Schemas['RefusedAck'];
export type SocketAuth = Schemas['SocketAuth'];
export type StoredItems = Schemas['StoredItems'];

export type DeviceSignature = Omit<SocketAuth, 'nonce'>;
