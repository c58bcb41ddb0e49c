import type { components } from './openapi.generated';

type Schemas = components['schemas'];

export type AnalysisResponse = Schemas['AnalysisResponse'];
export type Finding = AnalysisResponse['findings'][number];
export type Dimension = Finding['dimension'];
export type Metrics = AnalysisResponse['metrics'];

export type Entitlement = Schemas['EntitlementResponse'];
export type PurchaseProof = Schemas['EntitlementRequest'];
export type ServerErrorCode = Schemas['ErrorCode'];

export type ContentPack = Schemas['ContentPack'];
export type DailyResponse = Schemas['DailyResponse'];
export type Tier = ContentPack['tier'];
export type Scene = Schemas['Scene'];
export type Prompt = Schemas['Prompt'];
export type CompassOption = Schemas['CompassOption'];
export type Line = Schemas['Line'];
export type Book = Schemas['Book'];
export type Essay = Schemas['Essay'];
export type FolkloreEntry = Schemas['FolkloreEntry'];
export type Location = Schemas['Location'];
export type Recommendation = Schemas['Recommendation'];
export type NewsItem = Schemas['NewsItem'];
export type HistoricalEvent = Schemas['Event'];
export type BookClub = Schemas['BookClub'];
