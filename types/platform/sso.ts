import type {ComponentType} from 'react';

/** A random verifier and its S256 challenge, as in RFC 7636. */
export type ProofKey = {codeVerifier: string; codeChallenge: string};

export type SsoWebViewProps = {
    url: string;

    /** A navigation to a URL with this prefix is cancelled and reported to `onReturn`. */
    returnUrl: string;
    onReturn: (url: string) => void;
    onLoad: () => void;
    onError: () => void;
};

/** Shows the identity provider's pages. It keeps no cookies after it unmounts. */
export type SsoWebViewComponent = ComponentType<SsoWebViewProps>;
