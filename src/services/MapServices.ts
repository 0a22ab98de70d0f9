export interface MapServices {}
