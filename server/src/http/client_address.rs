use std::net::{IpAddr, SocketAddr};
use std::str::FromStr;

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::IpNet;

/// The address or CIDR range of a reverse proxy that appends to `X-Forwarded-For`.
pub struct TrustedProxy(IpNet);

impl FromStr for TrustedProxy {
    type Err = ipnet::AddrParseError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.parse::<IpAddr>()
            .map(IpNet::from)
            .or_else(|_| text.parse())
            .map(Self)
    }
}

/// Returns the nearest hop of `request` that is not one of `trusted_proxies`.
///
/// A proxy appends its peer to `X-Forwarded-For`, so the header is read from the right, and only
/// for as long as a trusted proxy wrote it. Anything further left is the client's own claim.
pub fn get_client_address(
    request: &HttpRequest,
    trusted_proxies: &[TrustedProxy],
) -> Option<IpAddr> {
    let is_trusted = |address: IpAddr| {
        trusted_proxies
            .iter()
            .any(|proxy| proxy.0.contains(&address))
    };
    let mut hops: Vec<&[u8]> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .collect();

    let mut address = request.peer_addr()?.ip().to_canonical();
    while is_trusted(address)
        && let Some(hop) = hops.pop().and_then(parse_hop)
    {
        address = hop.to_canonical();
    }
    Some(address)
}

/// Parses an address, to which some proxies add the client's port.
fn parse_hop(hop: &[u8]) -> Option<IpAddr> {
    let hop = str::from_utf8(hop).ok()?.trim();
    hop.parse()
        .or_else(|_| hop.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_address(peer: &str, headers: &[&[u8]]) -> String {
        let mut request =
            TestRequest::default().peer_addr(SocketAddr::new(peer.parse().unwrap(), 1));
        for &value in headers {
            request = request.append_header((X_FORWARDED_FOR, value));
        }
        let proxies = ["10.0.0.0/8", "192.0.2.1"].map(|proxy| proxy.parse().unwrap());
        get_client_address(&request.to_http_request(), &proxies)
            .unwrap()
            .to_string()
    }

    #[test]
    fn ignores_header_from_untrusted_peer() {
        assert_eq!(
            resolve_address("203.0.113.7", &[b"198.51.100.1"]),
            "203.0.113.7"
        );
    }

    #[test]
    fn skips_chain_of_trusted_proxies() {
        let header = b"198.51.100.1, 203.0.113.7, 192.0.2.1";
        assert_eq!(resolve_address("10.0.0.1", &[header]), "203.0.113.7");
    }

    #[test]
    fn reads_last_of_repeated_headers() {
        assert_eq!(
            resolve_address("10.0.0.1", &[b"198.51.100.1", b"203.0.113.7"]),
            "203.0.113.7"
        );
    }

    #[test]
    fn reads_hop_appended_to_invalid_bytes() {
        assert_eq!(
            resolve_address("10.0.0.1", &[b"\xff, 203.0.113.7"]),
            "203.0.113.7"
        );
    }

    #[test]
    fn stops_at_unparsable_hop() {
        assert_eq!(
            resolve_address("10.0.0.1", &[b"198.51.100.1, unknown"]),
            "10.0.0.1"
        );
    }

    #[test]
    fn removes_port_from_hop() {
        assert_eq!(
            resolve_address("10.0.0.1", &[b"203.0.113.7:4711"]),
            "203.0.113.7"
        );
    }

    #[test]
    fn trusts_ipv4_proxy_on_dual_stack_socket() {
        assert_eq!(
            resolve_address("::ffff:10.0.0.1", &[b"203.0.113.7"]),
            "203.0.113.7"
        );
    }
}
