export interface PhotoService {}
