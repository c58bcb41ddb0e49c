use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// A local SMTP server that records the messages it accepts.
pub struct SmtpServer {
    url: String,
    messages: Mutex<Vec<String>>,
    is_refusing: AtomicBool,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Mutex::default(),
            is_refusing: AtomicBool::default(),
        });
        tokio::spawn(server.clone().accept_connections(listener));
        server
    }

    pub fn list_settings(&self) -> [(&str, &str); 3] {
        [
            ("SMTP_URL", &self.url),
            ("SMTP_FROM", "server@example.com"),
            ("SMTP_TO", "curator@example.com"),
        ]
    }

    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::Relaxed);
    }

    /// Returns the headers and body of each accepted message.
    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            self.handle_connection(stream).await.ok();
        }
    }

    async fn handle_connection(&self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;

        while let Some(command) = lines.next_line().await? {
            let reply = match command.as_str() {
                "DATA" if self.is_refusing.load(Ordering::Relaxed) => "451 Try again later\r\n",
                "DATA" => {
                    writer.write_all(b"354 Continue\r\n").await?;
                    let mut message = String::new();
                    while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                        message += &(line + "\n");
                    }
                    self.messages.lock().unwrap().push(message);
                    "250 Accepted\r\n"
                }
                "QUIT" => "221 Closing\r\n",
                _ => "250 OK\r\n",
            };
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
