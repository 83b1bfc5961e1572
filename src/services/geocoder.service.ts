export interface GeocoderResult {
  name?: string;
  address?: string;
  locality?: string;
}

export interface Geocoder {
  reverse(latitude: number, longitude: number): Promise<GeocoderResult>;
}
