const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopbackUrl = (url: string) => LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
