let waitingPath: string | null = null;
let follow: ((path: string) => void) | null = null;

/** Takes a link from outside, as a path. One that launches the app waits until the app is ready. */
export function receiveLink(path: string): void {
  if (follow) follow(path);
  else waitingPath = path;
}

/** Returns its unsubscribe. */
export function followLinks(follower: (path: string) => void): () => void {
  follow = follower;
  if (waitingPath !== null) follow(waitingPath);
  waitingPath = null;
  return () => {
    follow = null;
  };
}
